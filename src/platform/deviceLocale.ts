export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference, such as `tr-TR`. */
  getLanguageTags(): string[];
  /** ISO 3166 code of the device's region, such as `TR`. */
  getRegion(): string;
  uses24HourClock(): boolean;
}
