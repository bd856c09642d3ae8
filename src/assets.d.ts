// Metro turns an imported asset into a number.
declare module "*.png" {
  const picture: number;
  export default picture;
}

declare module "*.ttf" {
  const font: number;
  export default font;
}

declare module "*.wav" {
  const sound: number;
  export default sound;
}
