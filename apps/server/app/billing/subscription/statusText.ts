/** By entitlement status. `expired` is shown only for a subscription that still renews. */
export const STATUS_TEXT = {
  active: {
    badge: 'Active',
    tone: 'success',
    dateLabel: 'Renews',
    summary: 'Cancel any time. You keep the days you’ve paid for.',
  },
  cancelledActive: {
    badge: 'Cancelled',
    tone: 'warning',
    dateLabel: 'Ends',
    summary: 'You won’t be charged again unless you resume.',
  },
  expired: {
    badge: 'Payment due',
    tone: 'error',
    dateLabel: 'Due since',
    summary:
      'Premium is paused until your payment goes through. To pay another way, choose a plan in the app.',
  },
};
