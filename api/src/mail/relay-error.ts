export type SmtpFailure = Error & { command?: string; responseCode?: number; response?: string };

const LONGEST_REASON = 200;

/** `API` is nodemailer's own check of a message. */
const STEPS_OF_ONE_MESSAGE = ['RCPT TO', 'DATA', 'API'];
/** 454 is how some relays say that a rate was exceeded. */
const SLOW_DOWN_CODES = [421, 454];
/** RFC 3463's codes for a mailbox or domain that is unknown, gone or disabled. */
const NO_MAILBOX_STATUS = /^5\.(1\.([1236]|10)|2\.1)$/;
const BLAMES_THE_SENDER = /relay|sender|auth|quota|limit|block|spam/i;

function describe({ response, message }: SmtpFailure): string {
  const words = (response ?? message)
    .split(/[\s\0]+/)
    .map((word) => (/@|token=/.test(word) ? '[address]' : word))
    .join(' ')
    .slice(0, LONGEST_REASON);
  return response ? `the relay answered “${words}”` : `the relay gave no answer (${words})`;
}

function namesNoMailbox({ command, responseCode = 0, response = '' }: SmtpFailure): boolean {
  if (command !== 'RCPT TO' || ![550, 551, 553].includes(responseCode)) return false;
  const status = /^\d+[ -](5\.[1-9]\.\d+)/.exec(response)?.[1];
  return status ? NO_MAILBOX_STATUS.test(status) : !BLAMES_THE_SENDER.test(response);
}

/** Why the relay did not take a message. Its words hold no address, so they can be logged and shown. */
export class RelayError extends Error {
  /** The relay may well take the next message. */
  readonly isOfOneMessage: boolean;
  /** It refused this message with a 5xx. */
  readonly isRejection: boolean;
  readonly noMailbox: boolean;

  constructor(failure: SmtpFailure) {
    super(describe(failure), { cause: failure });
    const { command = '', responseCode = 0 } = failure;
    this.isOfOneMessage =
      STEPS_OF_ONE_MESSAGE.includes(command) && !SLOW_DOWN_CODES.includes(responseCode);
    this.isRejection = this.isOfOneMessage && responseCode >= 500;
    this.noMailbox = namesNoMailbox(failure);
  }
}
