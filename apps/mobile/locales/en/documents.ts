export default {
  gone: {
    title: 'This is no longer on this phone',
    message: 'The shop or the record has left your routes. The office still has it.',
  },
  print: 'Print',
  whatsapp: 'WhatsApp',
  whatsappText: 'Send summary as text',
  share: 'Share PDF',
  email: 'Email',
  outcome: {
    saved: 'PDF saved to your files',
    noPrinter: 'No printer found',
  },
  void: {
    invoice: 'Void invoice',
    receipt: 'Void receipt',
    title: 'Void {{number}}?',
    message: 'A reversing entry is added to the ledger, and the office is told.',
    wrongShop: 'Wrong shop',
    wrongAmount: 'Wrong amount',
    twice: 'Entered twice',
    done: 'Voided',
  },
  returnGoods: 'Return goods',
  openInvoice: 'Open its invoice',
} as const;
