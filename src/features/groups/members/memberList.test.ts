import {filterByName, sortMembers} from './memberList';

function createMember(displayName, fastingDay = null) {
  return {userId: displayName, displayName, fastingDay};
}

const getNames = members => members.map(({displayName}) => displayName);

test('sortMembers puts the user, the leader and fasting members first', () => {
  const members = [
    createMember('Abel'),
    createMember('Ruth', 2),
    createMember('Silas'),
    createMember('Titus'),
  ];
  const sorted = sortMembers(members, {userId: 'Titus', leaderId: 'Silas'});
  expect(getNames(sorted)).toEqual(['Titus', 'Silas', 'Ruth', 'Abel']);
});

test('sortMembers ignores case and accents', () => {
  const members = ['Zoe', 'Émile', 'anna'].map(name => createMember(name));
  const sorted = sortMembers(members, {userId: '', leaderId: ''});
  expect(getNames(sorted)).toEqual(['anna', 'Émile', 'Zoe']);
});

test.each([
  ['', ['José O’Neil', 'Ruth']],
  ['  JOSE ', ['José O’Neil']],
  ["o'neil jo", ['José O’Neil']],
  ['.*', []],
])('filterByName with %j returns %j', (searchText, expected) => {
  const members = [createMember('José O’Neil'), createMember('Ruth')];
  expect(getNames(filterByName(members, searchText))).toEqual(expected);
});
