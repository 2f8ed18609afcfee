import {fireEvent, screen} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {pressControl, renderApp, restartApp} from '@test/renderApp';

function scrollToEnd(title: string) {
  fireEvent.scroll(screen.getByLabelText(title), {
    nativeEvent: {
      contentOffset: {y: 3200},
      contentSize: {height: 4000},
      layoutMeasurement: {height: 800},
    },
  });
}

test('scrolling to the end marks the article read in the list', async () => {
  const services = await renderApp({url: '/learn'});
  await pressControl(/^Fasting safely, \d min read$/);
  await screen.findByRole('heading', {name: 'When to stop'});
  scrollToEnd('Fasting safely');
  await screen.findByRole('button', {name: 'Mark as unread'});

  await restartApp(services, '/learn');

  expect(
    await screen.findByRole('button', {name: /^Fasting safely, .*, Read$/}),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 10 read')).toBeOnTheScreen();
});

test('"Mark as unread" removes the marker', async () => {
  await renderApp({url: '/learn/safety'});
  await pressControl('Mark as read');
  await pressControl('Mark as unread');
  expect(
    await screen.findByRole('button', {name: 'Mark as read'}),
  ).toBeOnTheScreen();
});

test('a failed "Mark as read" leaves the article unread', async () => {
  const {databaseFiles} = await renderApp({url: '/learn/safety'});
  databaseFiles.failNextWrite();

  await pressControl('Mark as read');

  await screen.findByText(/could not be saved/);
  expect(screen.getByRole('button', {name: 'Mark as read'})).toBeOnTheScreen();
});

test('a failed "Mark as unread" keeps the marker', async () => {
  const {databaseFiles} = await renderApp({url: '/learn/safety'});
  await pressControl('Mark as read');
  await screen.findByText('Read');
  databaseFiles.failNextWrite();

  await pressControl('Mark as unread');

  await screen.findByText(/could not be saved/);
  expect(screen.getByText('Read')).toBeOnTheScreen();
});

test('a link opens another article', async () => {
  await renderApp({url: '/learn/daniel-foods'});
  await pressControl('Fasting safely', 'link');
  expect(
    await screen.findByRole('heading', {name: 'When to stop'}),
  ).toBeOnTheScreen();
});

test('an article ends with the next one', async () => {
  await renderApp({url: '/learn/spiritual-benefits'});
  await pressControl(/^Fasting safely, \d min read$/);
  expect(
    await screen.findByRole('heading', {name: 'When to stop'}),
  ).toBeOnTheScreen();
});

test('an unknown articleId shows the not-found screen', async () => {
  await renderApp({url: '/learn/unknown'});
  expect(await screen.findByText('There is nothing here')).toBeOnTheScreen();
});

test.each([
  ['/plan/daniel-7', 'Preparing to fast'],
  ['/fast', 'Praying when hungry'],
])('%s links to "%s"', async (url, title) => {
  const now = Date.parse('2027-01-10T15:00:00Z');
  await renderApp({
    url,
    services: createTestServices({now}),
    seed: transaction => insertFasts(transaction, [createFast({startAt: now})]),
  });

  await pressControl(title);

  expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
});
