import { caltrans } from './caltrans';
import { chmi } from './chmi';
import { dgt } from './dgt';
import { digitraffic } from './digitraffic';
import { drivebc } from './drivebc';
import { dwd } from './dwd';
import { hkTd } from './hk-td';
import { mlitRiver } from './mlit-river';
import { phenocam } from './phenocam';
import { qldtraffic } from './qldtraffic';
import { sct } from './sct';
import { twThb } from './tw-thb';
import { usgsHivis } from './usgs-hivis';
import { vegvesen } from './vegvesen';

export const OPEN_OPERATORS = [
  caltrans,
  chmi,
  dgt,
  digitraffic,
  drivebc,
  dwd,
  hkTd,
  mlitRiver,
  phenocam,
  qldtraffic,
  sct,
  twThb,
  usgsHivis,
  vegvesen,
];
