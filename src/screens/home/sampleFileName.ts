/** It identifies the sample among the recent files, so it is the same in every language. */
export const SAMPLE_FILE_NAME = 'Ashby family.gdz';
