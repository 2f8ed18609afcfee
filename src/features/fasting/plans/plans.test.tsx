import {screen} from '@testing-library/react-native';

import {getPlan} from '@/content/plans/catalog';
import {renderWithFasts} from '@test/acceptance/fastingSupport';
import {pressControl} from '@test/renderApp';

it('lists a plan with its length, level, type and Scripture basis', async () => {
  await renderWithFasts('/plans');
  const card = await screen.findByRole('button', {name: /^Return to Me/});

  for (const text of ['3days', 'Intermediate', 'Water', 'Joel 2:12–13']) {
    expect(card).toHaveTextContent(new RegExp(text));
  }
});

describe('the plan screen', () => {
  beforeEach(async () => {
    await renderWithFasts('/plan/water-3');
    await screen.findByRole('button', {name: 'Start'});
  });

  it('shows every rule', () => {
    for (const rule of getPlan('water-3').rules) {
      expect(screen.getByText(rule)).toBeVisible();
    }
  });

  it('shows the reading of each day', () => {
    expect(screen.getByText('Day 1 · Joel 2:12–17')).toBeVisible();
    expect(screen.getByText('Day 2 · Ezra 8:15–23')).toBeVisible();
    expect(screen.getByText('Day 3 · John 6:25–40')).toBeVisible();
  });

  it('shows a benefit with its reference', () => {
    expect(
      screen.getByRole('button', {name: /^Come to Jesus as the bread of life/}),
    ).toHaveTextContent(/John 6:35/);
  });

  it('shows the one-line safety notice', () => {
    expect(screen.getByText(/^Ask a clinician before fasting/)).toBeVisible();
  });

  it('links to the safety article', async () => {
    await pressControl('Read about fasting safely');

    expect(
      await screen.findByRole('heading', {name: 'Fasting safely'}),
    ).toBeVisible();
  });
});
