/** What a question can be about, in any language. */
export type Subject = Topic | Gear | 'clothes' | Activity;

export type Topic =
  | 'weather'
  | 'temperature'
  | 'high'
  | 'low'
  | 'feelsLike'
  | 'hot'
  | 'cold'
  | 'rain'
  | 'dry'
  | 'snow'
  | 'thunder'
  | 'hail'
  | 'heatWave'
  | 'fog'
  | 'frost'
  | 'ice'
  | 'sun'
  | 'sunHours'
  | 'cloud'
  | 'wind'
  | 'gusts'
  | 'calm'
  | 'humidity'
  | 'uv'
  | 'sunrise'
  | 'sunset'
  | 'daylight'
  | 'air'
  | 'pollen'
  // Thunder or a gale.
  | 'storm'
  // Also what only a warning would tell of: hurricanes, tornadoes, floods.
  | 'warnings'
  // The scale itself: "what is force 5?"
  | 'beaufort'
  // Weather that we do not have: tides, waves, radar, pressure, the moon's phase, snow depth, what is normal, records.
  | 'lacking';

export const GEAR = [
  'umbrella',
  'raincoat',
  'boots',
  'coat',
  'gloves',
  'shorts',
  'sunscreen',
  'sunglasses',
  'watering',
  'windscreen',
  'windows',
] as const;
/** Things to take or do. `boots` stands for all footwear, `gloves` for winter wear, and `shorts` for summer wear. */
export type Gear = (typeof GEAR)[number];

export const ACTIVITIES = [
  'outdoors',
  'walking',
  'running',
  'cycling',
  'motorbike',
  'hiking',
  'sport',
  'picnic',
  'barbecue',
  'camping',
  'beach',
  'swimming',
  'sailing',
  'watersports',
  'surfing',
  'fishing',
  'skiing',
  'kite',
  'drone',
  'stargazing',
  'driving',
  'gardening',
  'painting',
  'spraying',
  'laundry',
  'carWash',
] as const;
/**
 * `watersports` wants still air (kayak, paddleboard, boat), and `surfing` wind. `gardening` is any work outside, and
 * `painting` any that must dry for a day afterwards: paint, concrete, hay.
 */
export type Activity = (typeof ACTIVITIES)[number];

/** Hours past 24 are the next morning's. `night` is English "tonight", evening included; `lateNight` is when people sleep. */
export const PART_HOURS = {
  earlyHours: [0, 6],
  earlyMorning: [5, 9],
  morning: [6, 12],
  midday: [11, 14],
  afternoon: [12, 18],
  lateAfternoon: [15, 19],
  evening: [18, 24],
  night: [18, 30],
  lateNight: [22, 30],
  daytime: [6, 18],
} as const;
export type DayPart = keyof typeof PART_HOURS;
export type PartHours = Partial<Record<DayPart, readonly [from: number, to: number]>>;

export type Courtesy = 'greeting' | 'thanks' | 'farewell' | 'agreement' | 'complaint' | 'help';

export type Fall = 'rain' | 'snow';
export type WeatherEvent = 'storm' | 'thunder' | 'gale' | 'fog' | 'frost' | 'ice' | 'heat';
/** Forces 0–1, 2–3, 4–5, 6–7, and 8 or more. */
export type Breeze = 'calm' | 'light' | 'moderate' | 'strong' | 'gale';
export type KindOfDay = 'sunny' | 'dry' | 'warm' | 'calm';
export type Feel = 'freezing' | 'cold' | 'cool' | 'mild' | 'warm' | 'hot';

/** What days and places are compared by. `fine` is better weather all round. */
export type Quality = 'warm' | 'cold' | 'wet' | 'dry' | 'windy' | 'calm' | 'sunny' | 'cloudy' | 'fine';

/**
 * What stands in an activity's way, beyond rain and wind. `warning` is an official one, `calm` is too little wind, and
 * `rainAfter` is rain that would undo the work.
 */
export type Obstacle =
  'warning' | 'thunder' | 'ice' | 'fog' | 'heat' | 'cold' | 'calm' | 'cloud' | 'dark' | 'light' | 'rainAfter';
