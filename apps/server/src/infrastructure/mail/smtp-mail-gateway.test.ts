import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import type { Settings } from '../../settings';
import { createSmtpMailGateway } from './smtp-mail-gateway';

/** Returns the commands received by a server that offers a login without TLS, and accepts nothing. */
async function recordCommands(credentials: string): Promise<string[]> {
  const commands: string[] = [];
  const server = createServer((socket) => {
    socket.write('220 ready\r\n');
    socket.on('data', (line) => {
      const [command = ''] = String(line).split(/\s/);
      commands.push(command);
      socket.write(command === 'EHLO' ? '250-ready\r\n250 AUTH PLAIN\r\n' : '502 rejected\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const smtpUrl = `smtp://${credentials}127.0.0.1:${(server.address() as AddressInfo).port}`;
  const gateway = createSmtpMailGateway({ smtpUrl, mailFrom: 'guide@example.com' } as Settings);
  await expect(
    gateway.sendMail({ to: 'driver@example.com', subject: 'Code', text: '123456' }),
  ).rejects.toThrow();
  return commands;
}

test('never sends credentials without TLS', async () => {
  expect(await recordCommands('user:password@')).toEqual(['EHLO', 'STARTTLS']);
});

test('uses a relay that needs no credentials without TLS', async () => {
  expect(await recordCommands('')).toContain('MAIL');
});
