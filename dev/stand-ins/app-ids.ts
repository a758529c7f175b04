/** The apps on the pretend phone, by name. All but Earnstile are invented. */
export const APP_IDS = {
  Clips: 'com.example.clips',
  Murmur: 'com.example.murmur',
  Glimpse: 'com.example.glimpse',
  Tumble: 'com.example.tumble',
  Natter: 'com.example.natter',
  Headlines: 'com.example.headlines',
  Phone: 'com.example.phone',
  Browser: 'com.example.browser',
  Settings: 'com.example.settings',
  Earnstile: 'com.example.earnstile',
} as const;

export type AppName = keyof typeof APP_IDS;
