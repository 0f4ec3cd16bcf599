/** Towns that GeoNames puts in a neighbouring region. Model-written: GeoNames' region key, by town id. */
export const CORRECTED_REGIONS: Record<number, string> = {
  1849186: 'JP.04',
  6295587: 'ID.40',
};

/**
 * GeoNames' first level in Taiwan is four provinces that no address uses, so its second level stands in.
 * Model-written rows in the order of `admin1CodesASCII.txt`: key, name, another name, GeoNames id.
 */
export const TAIWAN_REGIONS = [
  ['TW.CHA', 'Changhua County', '', '1679134'],
  ['TW.CYI', 'Chiayi', '', '1678834'],
  ['TW.CYQ', 'Chiayi County', '', '1678835'],
  ['TW.HSQ', 'Hsinchu', '', '1675103'],
  ['TW.HSZ', 'Hsinchu County', '', '1675107'],
  ['TW.HUA', 'Hualien County', '', '1674502'],
  ['TW.ILA', 'Yilan County', '', '1674197'],
  ['TW.KEE', 'Keelung', '', '6724654'],
  ['TW.KHH', 'Kaohsiung', '', '9613373'],
  ['TW.KIN', 'Kinmen County', '', '1676511'],
  ['TW.LIE', 'Lienchiang County', 'Matsu', '6724655'],
  ['TW.MIA', 'Miaoli County', '', '1671968'],
  ['TW.NAN', 'Nantou County', '', '1671564'],
  ['TW.PEN', 'Penghu County', '', '1670651'],
  ['TW.PIF', 'Pingtung County', '', '1670479'],
  ['TW.TAO', 'Taoyuan', '', '1667900'],
  ['TW.TNN', 'Tainan', '', '1668352'],
  ['TW.TPE', 'Taipei', '', '1668338'],
  ['TW.TPQ', 'New Taipei', '', '1665148'],
  ['TW.TTT', 'Taitung County', '', '1668292'],
  ['TW.TXG', 'Taichung', '', '1668392'],
  ['TW.YUN', 'Yunlin County', '', '1665194'],
];

export const regionKeyOf = (country: string, first = '', second = '') =>
  `${country}.${country === 'TW' ? second : first}`;
