import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives, parsed. */
export async function startInbox(port = 0) {
  const mails = [];
  /** `answerTo` gives the SMTP reply that refuses an address, such as `550 No such user`. */
  const behaviour = { delayMs: 0, answerTo: () => null };
  const inHand = { now: 0, most: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const reply = behaviour.answerTo(address);
      done(reply && Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }));
    },
    onData(stream, _session, done) {
      simpleParser(stream).then((mail) => {
        mails.push(mail);
        inHand.most = Math.max(inHand.most, ++inHand.now);
        setTimeout(() => {
          inHand.now -= 1;
          done();
        }, behaviour.delayMs);
      }, done);
    },
  });
  // A client that is killed resets its connection.
  smtp.on('error', () => {});
  await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    behaviour,
    mostAtOnce: () => inHand.most,
    mailTo: (address) => mails.filter((mail) => mail.to.value[0].address === address),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export const tokenIn = (mail) => mail.text.match(/token=([\w-]+)/)[1];
