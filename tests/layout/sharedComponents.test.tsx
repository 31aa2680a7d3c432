import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { EmptyState } from '@/components/EmptyState';
import { FigureGrid } from '@/components/FigureGrid';
import { FullScreenModal } from '@/components/FullScreenModal';
import { ListHeading } from '@/components/ListHeading';
import { MenuChip } from '@/components/MenuChip';
import { MenuRow } from '@/components/MenuRow';
import { MediaProgressCard } from '@/components/photos/MediaProgressCard';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ShareTextDialog } from '@/components/ShareTextDialog';
import { Sheet } from '@/components/Sheet';
import { StepperRow } from '@/components/StepperRow';
import { SwitchRow } from '@/components/SwitchRow';
import { UnderlineTabs } from '@/components/UnderlineTabs';

import { DISPLAYS, renderLayout } from './renderLayout';

const TITLE = 'Hide details of living people';
const MESSAGE = 'Are you in this tree? Choose yourself to see how everyone is related to you.';
const LONG_TEXT = MESSAGE.repeat(40);
const ACTION = { label: 'Find me in this tree', onPress: jest.fn() };
const OPTIONS = ['System', 'Light', 'Dark'].map((label) => ({ label, value: label }));
const FIGURES = ['People', 'Families', 'Years'].map((label) => ({ label, value: '200,000' }));
const HANDLERS = {
  onPress: jest.fn(),
  onChange: jest.fn(),
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

/** Each is laid out in a scrolling screen. A new shared component adds its entry here. */
const SAMPLES = {
  AppButton: <AppButton icon="star" label={MESSAGE} {...HANDLERS} />,
  Banner: <Banner message={MESSAGE} action={ACTION} {...HANDLERS} />,
  ChoiceSheet: (
    <ChoiceSheet
      title={TITLE}
      choices={OPTIONS.map(({ value }) => ({
        value,
        icon: 'star',
        title: TITLE,
        subtitle: MESSAGE,
      }))}
      value="Dark"
      onSelect={jest.fn()}
      {...HANDLERS}
    />
  ),
  ConfirmationDialog: (
    <ConfirmationDialog title={TITLE} message={MESSAGE} confirmLabel="Delete" {...HANDLERS} />
  ),
  EmptyState: (
    <EmptyState
      icon="star"
      title={TITLE}
      message={MESSAGE}
      action={{ ...ACTION, label: MESSAGE }}
    />
  ),
  FigureGrid: <FigureGrid figures={FIGURES} columnCount={3} />,
  FullScreenModal: (
    <FullScreenModal title="Choose a person" {...HANDLERS}>
      <ScreenScrollView>
        <AppText>{LONG_TEXT}</AppText>
      </ScreenScrollView>
    </FullScreenModal>
  ),
  ListHeading: <ListHeading title={TITLE} detail="14 things to find" />,
  MediaProgressCard: <MediaProgressCard title={TITLE} progress={0.5} action={ACTION} />,
  MenuChip: (
    <MenuChip
      label="My ancestors"
      accessibilityLabel={TITLE}
      icon="star"
      isHighlighted
      {...HANDLERS}
    />
  ),
  MenuRow: (
    <RowGroup>
      <MenuRow icon="star" title={TITLE} subtitle="Your notes are kept" {...HANDLERS} />
    </RowGroup>
  ),
  Section: <Section title={TITLE} detail="12 people" />,
  SegmentedControl: <SegmentedControl options={OPTIONS} value="Dark" {...HANDLERS} />,
  ShareTextDialog: <ShareTextDialog subject="personSummary" text={LONG_TEXT} {...HANDLERS} />,
  Sheet: (
    <Sheet title={TITLE} {...HANDLERS}>
      <AppText>{LONG_TEXT}</AppText>
    </Sheet>
  ),
  StepperRow: (
    <RowGroup>
      <StepperRow
        title="Generations"
        decreaseLabel="Fewer"
        increaseLabel="More"
        value={4}
        min={1}
        max={9}
        {...HANDLERS}
      />
    </RowGroup>
  ),
  SwitchRow: (
    <RowGroup>
      <SwitchRow title={TITLE} subtitle="Your notes are kept" value {...HANDLERS} />
    </RowGroup>
  ),
  UnderlineTabs: <UnderlineTabs options={OPTIONS} value="Dark" {...HANDLERS} />,
};

describe.each(Object.entries(SAMPLES))('%s', (_name, sample) => {
  test.each(DISPLAYS)('fits $width × $height at font scale $fontScale', async (display) => {
    const { faults } = await renderLayout(sample, display);

    expect(faults).toEqual([]);
  });
});
