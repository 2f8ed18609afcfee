export const COMMUNITY_MIGRATION = `
CREATE TABLE serverCache (
  userId TEXT NOT NULL,
  cacheKey TEXT NOT NULL,
  json TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (userId, cacheKey)
) STRICT;
`;
