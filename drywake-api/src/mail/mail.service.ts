import { Inject, Injectable, ServiceUnavailableException } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { SETTINGS, type Settings } from '../settings.ts';

const PATIENCE_MS = 8000;

@Injectable()
export class MailService {
  private readonly transport: Transporter;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
      },
      { from: settings.MAIL_FROM },
    );
  }

  async send(address: string, subject: string, text: string): Promise<void> {
    try {
      await this.transport.sendMail({ to: { name: '', address }, subject, text });
    } catch (cause) {
      throw new ServiceUnavailableException(
        'The e-mail could not be sent. Check the address, or try again in a minute',
        { cause },
      );
    }
  }
}
