import {
  listCases,
  removePost,
  restorePost,
  setSuspension,
} from '../../functions/src/moderation/review';

const USAGE = `Usage: npm run moderate -- <command>
  list                 Hidden posts that await review
  list open            Reported posts that are still visible
  restore <postId>     Show a hidden post again
  remove <postId>      Erase a post's message and keep the post hidden
  suspend <userId>     Hide an account's posts and block its community actions
  unsuspend <userId>   Lift a suspension`;

// JSON escapes control characters, so a user's text cannot drive the terminal.
function formatCase(
  moderationCase: Awaited<ReturnType<typeof listCases>>[number],
): string {
  const {postId, authorId, reporterIds, reasons, reportedTexts, updatedAt} =
    moderationCase;
  return [
    `Post ${postId}`,
    `  Author:  ${authorId}`,
    `  Reports: ${reporterIds.length} (${reasons.join(', ')}), last change ${new Date(updatedAt).toISOString()}`,
    ...reportedTexts.map(text => `  Text:    ${JSON.stringify(text)}`),
  ].join('\n');
}

async function formatCases(status: 'hidden' | 'open'): Promise<string> {
  const cases = await listCases(status);
  return cases.map(formatCase).join('\n\n') || `No ${status} cases.`;
}

/** Runs the command in `args` and returns its output. */
export async function runModerationCommand(args: string[]): Promise<string> {
  const [command, argument, ...extraArgs] = args;
  if (extraArgs.length > 0) throw new Error(USAGE);
  if (command === 'list' && argument === undefined)
    return formatCases('hidden');
  if (command === 'list' && argument === 'open') return formatCases('open');
  if (!argument) throw new Error(USAGE);

  switch (command) {
    case 'restore':
      await restorePost(argument);
      return `Restored post ${argument}.`;
    case 'remove':
      await removePost(argument);
      return `Removed post ${argument}.`;
    case 'suspend':
      await setSuspension(argument, true);
      return `Suspended account ${argument}.`;
    case 'unsuspend':
      await setSuspension(argument, false);
      return `Lifted the suspension of account ${argument}.`;
    default:
      throw new Error(USAGE);
  }
}
