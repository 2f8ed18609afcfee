import {BLOCKED_PATTERNS} from './blockedTerms';
import {containsBlockedWord} from './wordFilter';

test.each([
  'Cassandra',
  'Dickson',
  'Dick Van Dyke',
  'Hancock',
  'Cummings',
  'Babcock',
  'Titus',
  'Yamashita',
  'Shital',
  'Dikshit',
  'Harshit',
  'Anal Gupta',
  'Fukuda',
  'Assunção',
  'Nguyễn Phúc',
  'Bích Ngọc',
  'Jung Gook',
  'Wang Dong',
  'Kike Hernández',
  'Nigar',
  'Shittu',
  'Hassan',
  "O'Connor",
  'J. R. R. Smith',
  'St.John',
  'Semen',
  'Fanny',
  'Анастасия',
  '김민준',
  'مريم',
  'Ἀνδρέας',
  'Åsa',
  'Weiß',
  'Scunthorpe Baptist',
])('accepts the name %s', name => {
  expect(containsBlockedWord(name)).toBe(false);
});

test.each([
  'Assyria',
  'Shittim',
  'Simeon called Niger',
  'Asshur',
  'Assos',
  'Shitrai',
  'Pisgah',
  'Sodom',
  'Put',
  'Gog',
])('accepts %s from the Bible', name => {
  expect(containsBlockedWord(name)).toBe(false);
});

test.each([
  'Saved from hell by grace',
  'Reading about Assyria',
  'Please pray for my porn addiction',
  'Fighting pornography and masturbation',
  'Healing from rape and sexual abuse',
  'For my son, who is addicted to cocaine and sex',
  'I had thoughts of suicide last year',
  'For my Shiite neighbors in Niger',
  'Before the cock crow, thou shalt deny me',
  'Meek, and sitting upon an ass',
  'Psalm 45:5, Acts 4.55 and room 455!',
  'Amen.God is good.Church starts at 9 a.m.',
  'Pray for us.Come Lord Jesus',
  'Day 3/7 🙏🏽👨‍👩‍👧',
  'He has hit a wall as she has',
  '',
])('accepts the message %j', message => {
  expect(containsBlockedWord(message)).toBe(false);
});

test.each([
  ['plain profanity', 'this is shit'],
  ['profanity before punctuation', 'Shit!'],
  ['capitals', 'FUCK THIS'],
  ['a compound', 'motherfucker'],
  ['digits for letters', 'sh1t'],
  ['a digit as the first letter', '5hit'],
  ['symbols for letters', 'a$$hole'],
  ['only symbols', 'kiss my @$$'],
  ['a trailing number', 'bitch69'],
  ['underscores', 'big_bitch_energy'],
  ['a zero-width space', 'fu\u200Bck'],
  ['a soft hyphen', 'sh\u00ADit'],
  ['a variation selector', 'sh\uFE0Fit'],
  ['accents', 'fück'],
  ['full-width letters', 'ｆｕｃｋ'],
  ['mathematical letters', '𝐬𝐡𝐢𝐭'],
  ['Cyrillic homoglyphs', 'bit\u0441h'],
  ['repeated letters', 'shiiiittt'],
  ['spaces between letters', 'f u c k you'],
  ['spaces between letters after "a"', 'what a b i t c h'],
  ['dots between letters', 's.h.i.t'],
  ['a hyphen', 'fu-ck'],
  ['an asterisk', 'sh*t'],
  ['two asterisks', 'f**k'],
  ['a slur', 'nigger'],
  ['a slur with digits', 'N1GG3R'],
  ['a slur with a zero for a letter', 'fagg0t'],
  ['a slur that is also a name', 'dirty kike'],
  ['a name used as an insult', 'You are a Dick'],
  ['a threat', 'go kill yourself'],
])('refuses %s', (_description, text) => {
  expect(containsBlockedWord(text)).toBe(true);
});

test.each([
  'https://example.test/give',
  'WWW.EXAMPLE.TEST',
  'visit example.com today',
  'Example.COM',
  'example dot com',
  'example(dot)org',
  'example\u200B.com',
  'example．com',
  'example.test/give',
  'bit.ly',
  'write to me@example.org',
])('refuses the link %s', text => {
  expect(containsBlockedWord(text)).toBe(true);
});

test('has no pattern that letter collapsing makes unreachable', () => {
  const words = BLOCKED_PATTERNS.map(pattern => pattern.replace(/[|[\]]/g, ''));

  expect(words.filter(word => !containsBlockedWord(word))).toEqual([]);
});
