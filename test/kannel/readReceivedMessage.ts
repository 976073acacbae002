// The user data header of a concatenated SMS ends with its reference, segment count and segment number.
const SEGMENT_LOG_LINE =
  /<(?<from>\S+) (?<to>\S+) udh %05%00%03%..%(?<count>..)%(?<number>..) data (?<data>\S*)>/g;

/** decodeURIComponent would reject UCS-2 bytes, which are not valid UTF-8. */
function decodePercentEncoding(data: string) {
  const latin1Text = data
    .replaceAll('+', ' ')
    .replace(/%(..)/g, (_escape, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
  return Buffer.from(latin1Text, 'latin1');
}

/** Joins the segments that fakesmsc logged for phone. Returns null until all have arrived. */
export function readReceivedMessage(
  smscLog: string,
  phone: string,
  encoding: 'utf-8' | 'utf-16be',
) {
  const segments = Array.from(
    smscLog.matchAll(SEGMENT_LOG_LINE),
    match => match.groups,
  )
    .filter(({to}) => to === phone)
    .sort((first, second) => first.number.localeCompare(second.number));
  if (segments.length !== parseInt(segments[0]?.count, 16)) {
    return null;
  }
  const bytes = decodePercentEncoding(segments.map(({data}) => data).join(''));
  return {
    from: segments[0].from,
    text: new TextDecoder(encoding).decode(bytes),
    segmentCount: segments.length,
  };
}
