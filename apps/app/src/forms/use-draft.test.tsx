import { act, renderHook } from '@testing-library/react-native';
import { Device } from '@trace/device/device';
import { readDraft } from '@trace/device/drafts';
import { ServerApi } from '@trace/device/link/server-api';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { z } from 'zod';
import { useDraft } from './use-draft';
import { useForm } from './use-form';

let mockDevice;
jest.mock('~/data/device', () => ({ useDevice: () => mockDevice }));

const newId = () => crypto.randomUUID();

test('a form that changes while it is being saved leaves no draft for the next one', async () => {
  mockDevice = await Device.open({
    sqlite: openNodeSqlite(':memory:'),
    api: new ServerApi({ url: '' }),
    owner: { orgId: newId(), userId: newId() },
    clock: { newId, now: () => new Date().toISOString() },
  });
  const stored = () => readDraft(mockDevice.db, 'user');
  const { result } = await renderHook(() => {
    const form = useForm({
      schema: z.object({ name: z.string() }),
      defaults: {},
      async save() {
        await draft.forget();
        form.state.setValue('name', 'Awa K');
      },
    });
    const draft = useDraft(form, { name: 'user' });
    return form;
  });
  await act(stored);
  await act(async () => result.current.state.setValue('name', 'Awa'));
  expect(await stored()).toEqual({ name: 'Awa' });

  await act(async () => result.current.submit());
  expect(result.current.state.getValues('name')).toBe('Awa K');
  expect(await stored()).toBeUndefined();
});
