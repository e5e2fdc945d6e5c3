const { cpSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const { CodeGenerator, withDangerousMod } = require('expo/config-plugins')

const RECYCLE = `    @Override
    public void recycle() {
        com.github.barteksc.pdfviewer.PdfRendering.finish(this);
        super.recycle();
    }`

/**
 * AndroidPdfViewer 4.0.1 frees a document while its other thread may be drawing it, which crashes the app
 * (wonday/react-native-pdf#1041). This patches the installed react-native-pdf to wait for that thread first.
 */
module.exports = function withSafePdfClose(config) {
  return withDangerousMod(config, [
    'android',
    mod => {
      const library = path.dirname(
        require.resolve('react-native-pdf/package.json', { paths: [mod.modRequest.projectRoot] })
      )
      const sources = path.join(library, 'android/src/main/java')
      const view = path.join(sources, 'org/wonday/pdf/PdfView.java')
      const { contents } = CodeGenerator.mergeContents({
        anchor: /^public class PdfView extends PDFView .*\{/,
        comment: '//',
        newSrc: RECYCLE,
        offset: 1,
        src: readFileSync(view, 'utf8'),
        tag: 'safe-pdf-close'
      })
      cpSync(
        path.join(__dirname, 'PdfRendering.java'),
        path.join(sources, 'com/github/barteksc/pdfviewer/PdfRendering.java')
      )
      // Replaced, not overwritten: the installed file may be a hard link that other projects share.
      writeFileSync(`${view}.new`, contents)
      renameSync(`${view}.new`, view)

      return mod
    }
  ])
}
