export const camera = {title: 'Camera Align'};
