// Every number here is in a range that its country keeps for fiction.

export const TEST_NUMBERS = {
  echo: '+12025550191',
  busy: '+12025550192',
  noAnswer: '+12025550193',
  failed: '+12025550194',
  /** 10 cents a minute in the sample rates, so the starting credit lasts two minutes. */
  echoInFrance: '+33199001234',
} as const;

/** The caller ID that the outside phone starts with. */
export const OUTSIDE_NUMBER = '+12025550199';

/** The one area code with no numbers to rent. */
export const SOLD_OUT_AREA_CODE = '907';

/** Given in place of a WebRTC offer, it makes a call without audio. */
export const NO_MEDIA = 'no-media';
