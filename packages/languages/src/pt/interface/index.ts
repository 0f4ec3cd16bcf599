import type { InterfacePhrases } from '../../en/interface/index';
import { outlook } from '../outlook';
import { terms } from '../terms';
import { account } from './account';
import { air } from './air';
import { chat } from './chat';
import { common } from './common';
import { forecast } from './forecast';
import { places } from './places';
import { settings } from './settings';
import { summaries } from './summaries';
import { sun } from './sun';
import { voice } from './voice';
import { warnings } from './warnings';
import { webcam } from './webcam';

export const phrases: InterfacePhrases = {
  terms,
  outlook,
  common,
  places,
  settings,
  forecast,
  warnings,
  air,
  sun,
  account,
  summaries,
  chat,
  voice,
  webcam,
};
