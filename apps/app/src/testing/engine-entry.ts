// The device, domain and formats code without the screens, for Metro to bundle as it does for a phone.
import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/link/server-api';
import * as walk from '@trace/domain/farms/plots/walk';
import { commandOfType } from '@trace/domain/modules';
import { storedIn } from '~/data/stored';
import * as formats from '~/platform/formats';

Object.assign(globalThis, { engine: { Device, ServerApi, commandOfType, formats, storedIn, walk } });
