import { drawDocument, type DocumentDesign } from './drawDocument';
import { drawCouple, drawPortrait, type PortraitDesign } from './drawPortrait';

const MAT_COLORS = { light: '#D9C7A3', medium: '#CDB68A', dark: '#B79F77' };

/** A record, then the start of each line that leads down to the structure with the link. */
export type LinkTarget = readonly [xref: string, ...lineStarts: string[]];

export interface SampleMedia {
  /** Its extension selects the format: `.jpg` or `.pdf`. */
  readonly filePath: string;
  readonly title: string;
  readonly dateText: string;
  readonly svg: string;
  readonly targets: readonly LinkTarget[];
}

const THOMAS: PortraitDesign = { sex: 'M', accessories: [], matColor: MAT_COLORS.light };
const HELENE: PortraitDesign = { sex: 'F', accessories: ['wideHat'], matColor: MAT_COLORS.dark };

export const SAMPLE_MEDIA: readonly SampleMedia[] = [
  createPortrait('@I1@', 'Eleanor Ashby', '1925', {
    sex: 'F',
    accessories: [],
    matColor: MAT_COLORS.medium,
  }),
  createPortrait('@I2@', 'Thomas Ashby', '1899', THOMAS),
  createPortrait('@I3@', 'Hélène Marchand', '1903', HELENE),
  createPortrait('@I4@', 'Arthur Ashby', '1926', {
    sex: 'M',
    accessories: ['flatCap'],
    matColor: MAT_COLORS.medium,
  }),
  createPortrait('@I5@', 'Cécile Ashby', '1929', {
    sex: 'F',
    accessories: ['cloche'],
    matColor: MAT_COLORS.light,
    isFacingLeft: true,
  }),
  createPortrait('@I6@', 'James Okafor', '1927', {
    sex: 'M',
    accessories: ['bowler'],
    matColor: MAT_COLORS.dark,
    isFacingLeft: true,
  }),
  createPortrait('@I7@', 'Samuel Ashby', '1874', {
    sex: 'M',
    accessories: ['topHat'],
    matColor: MAT_COLORS.medium,
  }),
  createPortrait('@I8@', 'Clara Whitlock', '1874', {
    sex: 'F',
    accessories: ['highCollar'],
    matColor: MAT_COLORS.dark,
    isFacingLeft: true,
  }),
  createPortrait('@I9@', 'Henri Marchand', 'ABT 1890', {
    sex: 'M',
    accessories: ['beard'],
    matColor: MAT_COLORS.light,
  }),
  createPortrait('@I10@', 'Odile Roux', 'ABT 1890', {
    sex: 'F',
    accessories: ['wideHat', 'highCollar'],
    matColor: MAT_COLORS.medium,
    isFacingLeft: true,
  }),
  createPortrait('@I11@', 'John Ashby', 'ABT 1865', {
    sex: 'M',
    accessories: ['bowler', 'beard'],
    matColor: MAT_COLORS.dark,
  }),
  createPortrait('@I13@', 'Edwin Whitlock', 'ABT 1860', {
    sex: 'M',
    accessories: ['topHat', 'beard'],
    matColor: MAT_COLORS.light,
  }),
  {
    filePath: 'media/wedding-1900.jpg',
    title: 'Wedding day, 1900',
    dateText: '2 MAY 1900',
    svg: drawCouple({ ...THOMAS, accessories: ['topHat'] }, HELENE),
    targets: [['@F2@', '1 MARR']],
  },
  createDocument(
    'marriage-1900.jpg',
    'Marriage, 1900',
    '2 MAY 1900',
    [['@F2@', '1 MARR', '2 SOUR @S10@']],
    {
      heading: 'Acte de mariage',
      subheading: 'Ville de Lyon, 1900, acte 199',
      lines: [
        'Le deux mai mil neuf cent ont comparu',
        'Thomas Ashby, né à Ludlow,',
        'fils de Samuel et de Clara Whitlock,',
        'et Hélène Marchand, née à Lyon,',
        'fille de Henri et d’Odile Roux,',
        'que nous déclarons unis par le mariage.',
      ],
    },
  ),
  createDocument(
    'census-1911.jpg',
    'Census, 1911',
    '2 APR 1911',
    [
      ['@I2@', '1 CENS', '2 SOUR @S8@'],
      ['@I3@', '1 NAME Helen /', '2 SOUR @S8@'],
    ],
    {
      heading: 'Census',
      subheading: 'Bristol, 1911, schedule 141',
      lines: [
        '14 Redcliffe Parade',
        'Thomas Ashby, head, 35, silk merchant',
        'Helen, wife, 31, born France',
        'Arthur, 9',
        'Eleanor, 7',
        'Cecile, 2',
      ],
    },
  ),
  createDocument(
    'baptisms-1815.jpg',
    'Parish register',
    '12 MAR 1815',
    [['@I11@', '1 CHR', '2 SOUR @S5@']],
    {
      heading: 'Baptisms',
      subheading: 'Parish of St George, Clun, 1815',
      lines: ['No. 47, March 12th', 'John, son of Hugh and Jane Ashby', 'of Clun, blacksmith.'],
    },
  ),
  createDocument('family-bible.jpg', 'Family Bible', '21 APR 1874', [['@S4@']], {
    heading: 'Holy Bible',
    subheading: 'Oxford, 1872',
    lines: ['Presented to', 'Samuel and Clara Ashby', 'on their wedding day,', '21st April 1874.'],
  }),
  createDocument('will-of-john-ashby.pdf', 'Will of John Ashby', '9 OCT 1879', [['@I11@']], {
    heading: 'Last Will',
    subheading: 'Ludlow, 9th October 1879',
    lines: [
      'I, John Ashby, blacksmith, give',
      'to my wife Ann my house and goods,',
      'to William the forge and its tools,',
      'to Martha the long-case clock,',
      'and to Samuel twenty pounds.',
      '',
      'John Ashby',
    ],
  }),
];

function createPortrait(
  xref: string,
  name: string,
  dateText: string,
  design: PortraitDesign,
): SampleMedia {
  const filePath = `media/portrait-${xref.replaceAll('@', '').toLowerCase()}.jpg`;
  return { filePath, title: name, dateText, svg: drawPortrait(design), targets: [[xref]] };
}

function createDocument(
  fileName: string,
  title: string,
  dateText: string,
  targets: readonly LinkTarget[],
  design: DocumentDesign,
): SampleMedia {
  return { filePath: `media/${fileName}`, title, dateText, svg: drawDocument(design), targets };
}
