import { globSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { ROLES } from '@trace/domain/engine/roles';
import { offlinePhone } from '~/testing/phone';
import { PAGES } from './pages';
import { linkTarget, sectionOf } from './sections';
import { topicOf } from './topics';

function exists(topic = '') {
  const [name, anchor] = topic.split('#');
  return name in PAGES && sectionOf(PAGES[name], anchor) !== undefined;
}

test('each route has its help, for each role', () => {
  const routes = globSync('**/*.tsx', { cwd: 'src/app/(signed-in)' }).filter(
    (file) => file !== '_layout.tsx',
  );
  expect(routes.length).toBeGreaterThan(100);
  const lacksHelp = (file) =>
    ROLES.some((role) => !exists(topicOf(file.replace('.tsx', '').split('/'), [role])));
  expect(routes.filter(lacksHelp)).toEqual([]);
});

test("each link between the manual's pages leads to a section that is there", () => {
  const links = Object.entries(PAGES).flatMap(([name, page]) =>
    [...JSON.stringify(page).matchAll(/"href":"([^"]+)"/g)].map(([, href]) => linkTarget(name, href)),
  );
  const within = links.filter((target) => target.split('#')[0] in PAGES);
  expect(within.length).toBeGreaterThan(50);
  expect(within.filter((target) => !exists(target))).toEqual([]);
});

test('help opens at its section without a signal, and leaves the form as it was', async () => {
  const phone = await offlinePhone();
  await phone.start('/producers/new');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Aya');
  await fireEvent.press(screen.getByLabelText('Help'));
  await screen.findByText('Register a producer');
  expect(screen.queryByText('Map a plot')).toBeNull();
  await fireEvent.press(screen.getByText('The whole page'));
  await screen.findAllByText('Map a plot');
  await fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aya');
});
