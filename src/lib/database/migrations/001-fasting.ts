export const FASTING_MIGRATION = `
CREATE TABLE fasts (
  id TEXT PRIMARY KEY NOT NULL,
  userId TEXT,
  planId TEXT NOT NULL,
  groupId TEXT,
  startAt INTEGER NOT NULL,
  seasonStartAt INTEGER,
  durationDays INTEGER NOT NULL,
  pauseStartTimes TEXT NOT NULL,
  restIntervals TEXT NOT NULL,
  plannedEndAt INTEGER NOT NULL,
  timeZone TEXT NOT NULL,
  eatingWindowStart TEXT,
  eatingWindowEnd TEXT,
  intention TEXT NOT NULL,
  nonFoodSubject TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'ended_early')),
  endedAt INTEGER CHECK ((endedAt IS NULL) = (status = 'active')),
  endAnswer TEXT,
  fastingMs INTEGER NOT NULL,
  unpausedMs INTEGER NOT NULL,
  reflection TEXT NOT NULL,
  isCompletionSeen INTEGER NOT NULL,
  isShared INTEGER NOT NULL,
  feedMessage TEXT,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX oneOpenFast ON fasts (status) WHERE status = 'active';
CREATE INDEX fastsByStartAt ON fasts (startAt);
CREATE INDEX fastsByEndedAt ON fasts (endedAt);
CREATE INDEX fastsByPlan ON fasts (planId, plannedEndAt);

CREATE TABLE checkIns (
  id TEXT PRIMARY KEY NOT NULL,
  fastId TEXT NOT NULL REFERENCES fasts (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  note TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX checkInsByFast ON checkIns (fastId, at);
`;
