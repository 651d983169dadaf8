// Separates an unavailable database, which is worth a retry, from a faulty query.
import pg from 'pg';

// SQLSTATE classes 08 (connection), 40 (transaction rollback), 53 (insufficient
// resources) and 57 (shutdown or timeout), and 25006 (read-only after failover).
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25006)/;

// pg gives no code to the errors that it raises for a lost connection.
const LOST_CONNECTION_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

const SOCKET_SYSCALLS = ['connect', 'getaddrinfo', 'read', 'write'];

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' || TRANSIENT_SQLSTATE.test(error.code ?? '')
    );
  }
  // Node raises one error for each address of the host.
  if (error instanceof AggregateError)
    return error.errors.some(isDatabaseOutage);
  if (!(error instanceof Error)) return false;
  const { syscall = '', message } = error as NodeJS.ErrnoException;
  return (
    SOCKET_SYSCALLS.includes(syscall) || LOST_CONNECTION_MESSAGE.test(message)
  );
}
