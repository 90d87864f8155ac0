import type { CodeRequest } from '@morocota/core';
import type { MailMessage } from '../mail/mailer';

export function buildCodeMessage({ email, language }: CodeRequest, code: string): MailMessage {
  if (language === 'en') {
    return {
      to: email,
      subject: `${code} is your Morocota code`,
      text: `Your Morocota code is ${code}.\n\nIt expires in 10 minutes. Do not share it. If you did not ask for it, ignore this email.`,
    };
  }
  return {
    to: email,
    subject: `${code} es tu código de Morocota`,
    text: `Tu código de Morocota es ${code}.\n\nVence en 10 minutos. No se lo des a nadie. Si no lo pediste, ignora este correo.`,
  };
}
