// pdfkit accepts a parsed fontkit font, which @types/pdfkit does not declare.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    registerFont(name: string, font: ReturnType<typeof import('fontkit').openSync>): this;
  }
}
