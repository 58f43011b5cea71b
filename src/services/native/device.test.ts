import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {trigger} from 'react-native-haptic-feedback';
import {device, haptics, keepAwake} from './device';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'tr', languageTag: 'tr-TR'},
    {languageCode: 'en', languageTag: 'en-GB'},
  ],
}));

it('returns bare language codes in order of preference', () => {
  expect(device.getLanguageCodes()).toEqual(['tr', 'en']);
});

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('maps the feedback %s to %s', (feedback, expected) => {
  haptics.trigger(feedback);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});

it('keeps the screen awake between activate and deactivate', () => {
  keepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
