import {ARTICLES, findArticle} from './catalog';

const PASSAGE_TARGET_PATTERN = /^\/passage\/(\w+\.\d+)\.\d+(-\1\.\d+)?$/;

function getLinkTargets(body: string) {
  return [...body.matchAll(/\]\(([^)]+)\)/g)].map(([, target = '']) => target);
}

describe('ARTICLES', () => {
  it('has ten distinct ids', () => {
    expect(new Set(ARTICLES.map(article => article.id)).size).toBe(10);
  });

  it('has distinct titles', () => {
    expect(new Set(ARTICLES.map(article => article.title)).size).toBe(
      ARTICLES.length,
    );
  });

  it.each(['safety', 'breaking-a-fast', 'preparing', 'daniel-foods'])(
    'lists sources for the health statements in %s',
    id => {
      expect(findArticle(id)?.body).toContain('\n## Sources\n\n- ');
    },
  );
});

describe.each(ARTICLES)('article $id', ({title, summary, body}) => {
  const targets = getLinkTargets(body);

  it('has 400 to 800 words', () => {
    const wordCount = body
      .split(/\s+/)
      .filter(token => /\w/.test(token)).length;
    expect(wordCount).toBeGreaterThanOrEqual(400);
    expect(wordCount).toBeLessThanOrEqual(800);
  });

  it('links only to existing articles and OSIS passages', () => {
    const articleTargets = ARTICLES.map(article => `/learn/${article.id}`);
    const invalidTargets = targets.filter(
      target =>
        !articleTargets.includes(target) &&
        !PASSAGE_TARGET_PATTERN.test(target),
    );
    expect(invalidTargets).toEqual([]);
  });

  it('links every chapter-and-verse reference', () => {
    const passageTargets = targets.filter(target =>
      target.startsWith('/passage/'),
    );
    expect(body.match(/\d+:\d+/g)).toHaveLength(passageTargets.length);
  });

  it('uses only level-2 headings', () => {
    expect(new Set(body.match(/^#+/gm))).toEqual(new Set(['##']));
  });

  it('contains no table, image or HTML', () => {
    expect(body).not.toMatch(/[|<>]|!\[/);
  });

  it('uses typographic quotes and apostrophes', () => {
    expect(title + summary + body).not.toMatch(/['"]/);
  });
});

describe('findArticle', () => {
  it('returns the article with the given id', () => {
    expect(findArticle('safety')?.title).toBe('Fasting safely');
  });

  it('returns undefined for an unknown id', () => {
    expect(findArticle('unknown')).toBeUndefined();
  });
});
