export interface OfficialLink {
  title: string;
  publisher: string;
  url: string;
}

const CITB_TEST_URL = 'https://www.citb.co.uk/courses-tests/health-safety-and-environment-hse-test';

export const OFFICIAL_LINKS: OfficialLink[] = [
  {
    title: 'About the test, and booking',
    publisher: 'CITB',
    url: `${CITB_TEST_URL}/about-the-health-safety-and-environment-hse-test`,
  },
  { title: 'The operatives test', publisher: 'CITB', url: `${CITB_TEST_URL}/operatives-test` },
  {
    title: 'The Labourer card',
    publisher: 'CSCS',
    url: 'https://www.cscs.uk.com/card-type/labourer/',
  },
  {
    title: 'Construction safety guidance',
    publisher: 'Health and Safety Executive',
    url: 'https://www.hse.gov.uk/construction/',
  },
];
