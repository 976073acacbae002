import type {TestUser} from './server/accounts';
import {waitUntil} from './server/waitUntil';

export function uploadFile(user: TestUser, content, kind = 'items') {
  return user.post(`/imports?kind=${kind}`, Buffer.from(content));
}

export function waitForImport(user: TestUser, id: string) {
  return waitUntil(async () => {
    const status = await user.get(`/imports/${id}`);
    return status.state === 'finished' && status;
  }, `import ${id} to finish`);
}

/** Imports content with the suggested settings plus overrides. Returns the counts and each skipped row's issues. */
export async function importFile(
  user: TestUser,
  content,
  {kind = 'items', ...overrides} = {},
) {
  const {id, settings} = await uploadFile(user, content, kind);
  await user.post(`/imports/${id}/confirm`, {...settings, ...overrides});
  const {counts, issueGroups} = await waitForImport(user, id);
  const {rows} = await user.get(`/imports/${id}/skipped-rows`);
  return {
    counts,
    issueKeys: issueGroups.map(group => group.key),
    skippedRows: rows,
  };
}
