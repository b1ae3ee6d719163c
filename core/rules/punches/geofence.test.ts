import { expect, test } from 'vitest';
import { placeAmong } from './geofence';

const north = (metres) => ({ lat: metres / 111_320, lng: 0 });
const mall = { ...north(0), radiusM: 1000, name: 'mall' };
const kiosk = { ...north(900), radiusM: 50, name: 'kiosk' };

test.each([
  [880, 'kiosk', false],
  [800, 'mall', false],
  [1100, 'mall', true],
])('%i m north of the mall is measured against the %s', (metres, name, offSite) => {
  for (const sites of [
    [mall, kiosk],
    [kiosk, mall],
  ])
    expect(placeAmong(sites, north(metres))).toMatchObject({ site: { name }, offSite });
});
