// The store reports a bug as a failed save and logs it, which a test could mistake for a refusal.
let errors;
beforeEach(() => {
  errors = jest.spyOn(console, 'error');
  errors.mockClear();
});
afterEach(() => expect(errors.mock.calls).toEqual([]));
