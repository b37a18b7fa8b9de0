import { getCommonSite } from './common-site';

const SITE = {
  siteName: 'Harbour Bistro',
  siteAddress: null,
  siteLat: 45.4,
  siteLng: 9.2,
  timeZone: 'Europe/Rome',
};

test('returns the site that all machines share', () => {
  expect(getCommonSite([SITE, SITE])).toEqual(SITE);
});

test('returns null for machines at two sites', () => {
  expect(getCommonSite([SITE, { ...SITE, siteName: 'Canteen' }])).toBeNull();
});

test('returns null without machines', () => {
  expect(getCommonSite([])).toBeNull();
});
