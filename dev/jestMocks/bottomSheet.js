import libraryMock from '@gorhom/bottom-sheet/mock';
import { useImperativeHandle, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** Unlike the library's mock, renders its content only between present() and dismiss(). */
function BottomSheetModal({
  ref,
  children,
  handleComponent: Handle,
  footerComponent: Footer,
  onDismiss,
}) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => {
    function dismiss() {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    }
    return { present: () => setIsPresented(true), dismiss, close: dismiss };
  });

  if (!isPresented) return null;
  return (
    <View>
      {Handle && <Handle />}
      {children}
      {Footer && <Footer />}
    </View>
  );
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  BottomSheetFooter: View,
  BottomSheetModal,
  useBottomSheetScrollableCreator: () => ScrollView,
};
