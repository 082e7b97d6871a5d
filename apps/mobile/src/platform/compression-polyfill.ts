// Hermes lacks CompressionStream, without which a workbook is stored uncompressed.
import 'compression-streams-polyfill';
