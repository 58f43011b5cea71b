import which from 'which';

export const VIEWPORTS = {
  small: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  tablet: {width: 820, height: 1180},
};

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
