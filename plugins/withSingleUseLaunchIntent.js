const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const DROP_REPLAYED_INTENT = `    val isFromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromHistory || savedInstanceState != null) {
      intent = Intent(Intent.ACTION_MAIN)
    }`;

const KEEP_NEW_INTENT = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'drop-replayed-intent', anchor: /override fun onCreate\(/, newSrc: DROP_REPLAYED_INTENT },
  { tag: 'keep-new-intent', anchor: /^class MainActivity/, newSrc: KEEP_NEW_INTENT },
];

/**
 * Android recreates an activity with its first intent: after the process is ended, after a change
 * of the font size, and from the recent apps. JavaScript cannot tell that from a new attachment,
 * so MainActivity drops it. An attachment that causes the recreation arrives in `onNewIntent`
 * before JavaScript runs; `setIntent` keeps it for `Linking.getInitialURL`.
 */
module.exports = function withSingleUseLaunchIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    let src = AndroidConfig.CodeMod.addImports(
      modResults.contents,
      ['android.content.Intent'],
      false,
    );
    for (const insertion of INSERTIONS) {
      src = CodeGenerator.mergeContents({ ...insertion, src, offset: 1, comment: '//' }).contents;
    }
    modResults.contents = src;
    return activityConfig;
  });
};
