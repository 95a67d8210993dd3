import libraryMock from '@gorhom/bottom-sheet/mock';

module.exports = { ...libraryMock, __esModule: true };
