import {fireEvent, screen} from '@testing-library/react-native';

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
