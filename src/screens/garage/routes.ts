import type { JobCode } from '../../api/generated';
import { ChecklistScreen } from './checklist/ChecklistScreen';
import { EditVehicleScreen, NewVehicleScreen } from './editor/VehicleEditorScreens';
import { JOB_CODES } from './jobTypes';
import { GarageScreen } from './list/GarageScreen';
import { EditServiceEntryScreen, NewServiceEntryScreen } from './service/ServiceEntryScreens';
import { IntervalsScreen } from './vehicle/IntervalsScreen';
import { VehicleScreen } from './vehicle/VehicleScreen';

export const garageTabs = { Garage: { screen: GarageScreen, linking: 'garage' } };

export const garageScreens = {
  Checklist: { screen: ChecklistScreen, linking: 'garage/checklist' },
  NewVehicle: { screen: NewVehicleScreen, linking: 'garage/new' },
  Vehicle: { screen: VehicleScreen, linking: 'garage/:vehicleId' },
  EditVehicle: { screen: EditVehicleScreen, linking: 'garage/:vehicleId/edit' },
  ServiceIntervals: { screen: IntervalsScreen, linking: 'garage/:vehicleId/intervals' },
  NewServiceEntry: {
    screen: NewServiceEntryScreen,
    linking: {
      path: 'garage/:vehicleId/service',
      parse: {
        jobCodes: (text: string): JobCode[] =>
          JOB_CODES.filter(code => text.split(',').includes(code)),
      },
    },
  },
  EditServiceEntry: {
    screen: EditServiceEntryScreen,
    linking: 'garage/:vehicleId/service/:entryId',
  },
};
