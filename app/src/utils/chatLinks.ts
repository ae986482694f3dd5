/** WhatsApp takes a number without its plus. */
export const whatsAppNumber = (phone: string): string => phone.replace('+', '');

/** Without a number, each of these links lets the host pick the contact. */
export const whatsAppWebLink = (phone: string | null, text: string): string =>
  `https://wa.me/${whatsAppNumber(phone ?? '')}?text=${encodeURIComponent(text)}`;

/** WhatsApp and WhatsApp Business both answer it. */
export const whatsAppAppLink = (phone: string | null, text: string): string =>
  `whatsapp://send?${phone ? `phone=${whatsAppNumber(phone)}&` : ''}text=${encodeURIComponent(text)}`;

export const smsLink = (phone: string | null, text: string, isApple: boolean): string =>
  `sms:${phone ?? ''}${isApple ? '&' : '?'}body=${encodeURIComponent(text)}`;
