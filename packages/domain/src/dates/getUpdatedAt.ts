/** An edit must win over the version that it was made from, also when that came from a faster clock. */
export function getUpdatedAt(
  now: string,
  existing?: {updatedAt: string},
): string {
  return existing && existing.updatedAt >= now
    ? new Date(Date.parse(existing.updatedAt) + 1).toISOString()
    : now;
}
