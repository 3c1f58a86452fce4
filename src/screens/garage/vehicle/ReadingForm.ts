import { IsReading } from '../readingInput';

export class ReadingForm {
  @IsReading()
  reading = '';
}
