export interface MailGateway {
  /** Resolves once the mail server has accepted the message. */
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}
