// SQLSTATE classes 08 and 57P, an idle transaction's timeout, too_many_connections, and socket and DNS errors.
const CONNECTION_ERROR_CODE =
  /^(08|57P|25P03|53300|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isConnectionError(error: unknown): boolean {
  const {code = '', message}: NodeJS.ErrnoException = Object(error);
  return (
    CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message)
  );
}
