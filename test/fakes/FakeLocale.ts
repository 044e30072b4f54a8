import type { Direction } from '../../src/domain/language';
import type { LocaleService } from '../../src/services/locale';

export class FakeLocale implements LocaleService {
  languageCodes = ['en'];
  is24HourClock = true;
  hasTimeZoneChanged = false;
  layoutDirection: Direction = 'ltr';

  getLanguageCodes = () => this.languageCodes;
  uses24HourClock = () => this.is24HourClock;
  isTimeZoneStale = () => this.hasTimeZoneChanged;
  getLayoutDirection = () => this.layoutDirection;
  restartApp = jest.fn(async (direction: Direction) => {
    this.layoutDirection = direction;
  });
}
