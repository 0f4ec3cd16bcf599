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
  | 'fog'
  | 'frost'
  | 'ice'
  | 'sun'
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
  'coat',
  'gloves',
  'shorts',
  'sunscreen',
  'sunglasses',
  'watering',
  'windscreen',
  'windows',
] as const;
/** Things to take or do. `gloves` stands for all winter wear, and `shorts` for all summer wear. */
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
  'laundry',
  'carWash',
] as const;
/** `watersports` wants still air (kayak, paddleboard, boat), and `surfing` wind. `gardening` is any work outside. */
export type Activity = (typeof ACTIVITIES)[number];

/** 0–6, 6–12, 11–14, 12–18, 18–23, 18 until 6 the next morning, and 6–18. */
export type DayPart = 'earlyHours' | 'morning' | 'midday' | 'afternoon' | 'evening' | 'night' | 'daytime';

export type Courtesy = 'greeting' | 'thanks' | 'farewell' | 'agreement' | 'complaint' | 'help';

export type Fall = 'rain' | 'snow';
export type WeatherEvent = 'storm' | 'thunder' | 'gale' | 'fog' | 'frost' | 'ice';
/** Forces 0–1, 2–3, 4–5, 6–7, and 8 or more. */
export type Breeze = 'calm' | 'light' | 'moderate' | 'strong' | 'gale';
export type KindOfDay = 'sunny' | 'dry' | 'warm';
export type Feel = 'freezing' | 'cold' | 'cool' | 'mild' | 'warm' | 'hot';

/** What days and places are compared by. `fine` is better weather all round. */
export type Quality = 'warm' | 'cold' | 'wet' | 'dry' | 'windy' | 'calm' | 'sunny' | 'cloudy' | 'fine';

/** What stands in an activity's way, beyond rain and wind. `warning` is an official one; `calm` is too little wind. */
export type Obstacle = 'warning' | 'thunder' | 'ice' | 'fog' | 'heat' | 'cold' | 'calm' | 'cloud' | 'dark' | 'light';
