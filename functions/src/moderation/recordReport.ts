import type {FeedPost} from '@contracts/feed';
import {getPostAuthorId} from '@contracts/identifiers';

import type {ModerationCase, Report} from '../lib/documents';
import {firestore, reports} from '../lib/firestore';
import {updateCase} from './updateCase';

const REPORTER_COUNT_TO_HIDE = 3;

function createEmptyCase(postId: string): ModerationCase {
  return {
    authorId: getPostAuthorId(postId),
    status: 'open',
    reporterIds: [],
    dismissedReporterIds: [],
    reasons: [],
    reportedTexts: [],
    updatedAt: Date.now(),
  };
}

function addReportedText(
  texts: ModerationCase['reportedTexts'],
  post: FeedPost | undefined,
) {
  if (!post) return texts;
  const {displayName, message} = post;
  const isKnown = texts.some(
    text => text.displayName === displayName && text.message === message,
  );
  return isKnown ? texts : [...texts, {displayName, message}];
}

function getReportedStatus(
  status: ModerationCase['status'],
  reporterCount: number,
): ModerationCase['status'] {
  if (status === 'removed' || status === 'hidden') return status;
  return reporterCount >= REPORTER_COUNT_TO_HIDE ? 'hidden' : 'open';
}

/** Returns undefined when the case already holds the reporter. */
function addReport(
  current: ModerationCase,
  {reporterId, reason}: Report,
  post: FeedPost | undefined,
): ModerationCase | undefined {
  if (
    [...current.reporterIds, ...current.dismissedReporterIds].includes(
      reporterId,
    )
  ) {
    return undefined;
  }
  const reporterIds = [...current.reporterIds, reporterId];
  return {
    ...current,
    status: getReportedStatus(current.status, reporterIds.length),
    reporterIds,
    reasons: [...new Set([...current.reasons, reason])],
    reportedTexts: addReportedText(current.reportedTexts, post),
  };
}

export function recordReport(reportId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const report = (await transaction.get(reports.doc(reportId))).data();
    // An account deletion removed the report before its event arrived.
    if (!report) return;
    await updateCase(transaction, report.postId, (current, post) =>
      addReport(current ?? createEmptyCase(report.postId), report, post),
    );
  });
}
