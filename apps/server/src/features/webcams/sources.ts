import { DATA_FOLDER } from '../../data-folder';
import type { Log } from '../../platform/log';
import { StartupError } from '../../platform/startup';
import { type Camera, type Cameras, cameraOf, type OpenOperator, type Operator } from './camera';
import { readCameraList } from './catalogue/camera-list';
import { createDownload, type Download } from './download';
import { OPEN_OPERATORS } from './operators';
import { originNameOf, type WebcamSettings } from './settings';
import { windyOperator } from './windy';

/** Where cameras and their pictures come from. */
export interface WebcamSources {
  download: Download;
  operators: OpenOperator[];
  bundled: Camera[];
  /** The deployer's own. */
  listed: Camera[];
  windy?: Operator;
  /** Given, these serve in place of the catalogue. */
  cameras?: Cameras;
}

const MOST_FAULTS_LOGGED = 50;

function bundledCameras(operators: OpenOperator[]): Camera[] {
  return readCameraList(new URL('webcams.jsonl', DATA_FOLDER)).entries.flatMap((entry) => {
    const operator = operators.find(({ slug }) => slug === entry.operator);
    return operator ? [cameraOf(operator, entry)] : [];
  });
}

function readDeployersList(path: string) {
  try {
    return readCameraList(path);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`WEBCAM_LIST cannot be read (${code}). Set it to a file with one JSON camera on each line.`);
  }
}

function listedCameras(path: string, log: Log): Camera[] {
  const { entries, faults } = readDeployersList(path);
  for (const fault of faults.slice(0, MOST_FAULTS_LOGGED)) log.warn(`WEBCAM_LIST, ${fault}`);
  log.info({ cameras: entries.length, leftOut: faults.length }, 'WEBCAM_LIST was read');
  return entries.map((entry) => cameraOf({ credit: entry.operator, trusted: true }, entry));
}

export function realWebcamSources(settings: WebcamSettings, userAgent: string, log: Log): WebcamSources {
  const operators = OPEN_OPERATORS.filter(({ slug }) => settings.WEBCAM_OPERATORS.includes(slug)).map((operator) => ({
    ...operator,
    site: { ...operator.site, origin: settings[originNameOf(operator)] ?? operator.site.origin },
  }));
  const { WEBCAM_LIST, WINDY_API_KEY, WINDY_URL } = settings;
  if (!WINDY_API_KEY) log.info("WINDY_API_KEY is not set, so Windy's webcams are off");
  return {
    download: createDownload(userAgent),
    operators,
    bundled: bundledCameras(operators),
    listed: WEBCAM_LIST ? listedCameras(WEBCAM_LIST, log) : [],
    windy: WINDY_API_KEY ? windyOperator(WINDY_URL, WINDY_API_KEY) : undefined,
  };
}

export const hasWebcams = ({ operators, listed, windy, cameras }: WebcamSources) =>
  operators.length + listed.length > 0 || windy !== undefined || cameras !== undefined;
