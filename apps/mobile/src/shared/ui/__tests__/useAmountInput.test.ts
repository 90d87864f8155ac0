import { act, renderHook } from '@testing-library/react-native';
import { updateSettings } from '../../settings';
import { useAmountInput } from '../useAmountInput';

it('keeps a typed amount when the language changes', async () => {
  const { result } = renderHook(() => useAmountInput());
  act(() => result.current.fieldProps.onChangeText('1.500'));

  await act(async () => updateSettings({ language: 'en' }));

  expect(result.current).toMatchObject({ amount: '1500', fieldProps: { value: '1,500' } });
});
