import { msg } from '~/i18n/t';
import type { GpsTrouble } from '~/platform/gps';

export const GPS_TROUBLES: Record<GpsTrouble, { title: string; advice: string }> = {
  refused: {
    title: msg('Your location is not available'),
    advice: msg('Type the coordinates, or allow location in the settings of this device.'),
  },
  approximate: {
    title: msg('Your location is only approximate'),
    advice: msg(
      'Turn on precise location for this app in the settings of this device, or type the coordinates.',
    ),
  },
  off: {
    title: msg('Location is turned off'),
    advice: msg('Turn it on in the settings of this device, or type the coordinates.'),
  },
};
