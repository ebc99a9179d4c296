import { calculateBalance, paymentInputSchema } from './payments';

test.each([
  [10_000, 15_400],
  [25_400, 0],
  [26_000, -600],
])('paying %d of 25400 leaves a balance of %d', (paidAmount, expectedBalance) => {
  expect(calculateBalance({ total: 25_400, paidAmount })).toBe(expectedBalance);
});

test.each([
  [0, 'amountNotPositive'],
  [-1, 'amountOutOfRange'],
  [100_000_000, 'amountOutOfRange'],
])('a payment of %d fails with %s', (amount, message) => {
  const result = paymentInputSchema.safeParse({
    amount,
    paymentDate: '2026-10-14',
    paymentMethod: 'cash',
  });

  expect(result.error.issues).toMatchObject([{ path: ['amount'], message }]);
});
